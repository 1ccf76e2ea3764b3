title: Français Terminale
summary: Prépare la dissertation, le commentaire composé et le résumé, avec des repères sûrs en littérature africaine.
kind: grade
subject: french
language: fr
grade: 12
exam: BAC
