title: Français CE1
summary: Choisis le bon point, reconnais le nom et le verbe, écris au pluriel et conjugue au présent.
kind: grade
subject: french
language: fr
grade: 2
