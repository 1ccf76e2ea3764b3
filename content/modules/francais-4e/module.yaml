title: Français 4e
summary: Emploie la voix passive et le subjonctif, rapporte des paroles et rédige un texte qui explique clairement un phénomène.
kind: grade
subject: french
language: fr
grade: 8
