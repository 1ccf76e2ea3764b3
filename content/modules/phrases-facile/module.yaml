title: Faire des phrases, pas à pas
summary: Tu apprends à faire une phrase, à trouver qui fait l'action et à poser une question.
kind: grade
subject: french
language: fr
grade: 2
adapted: true
