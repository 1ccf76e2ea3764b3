title: Bac blanc 1
summary: Fais le point en une heure avec 30 questions de sciences, de lettres, d'histoire-géographie et d'anglais.
kind: exam
subject: mixed
language: fr
grade: 12
exam: BAC
