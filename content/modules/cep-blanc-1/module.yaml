title: CEP blanc 1
summary: Entraîne-toi en temps limité avec 30 questions de français, de mathématiques, de sciences et d'histoire-géographie.
kind: exam
subject: mixed
language: fr
grade: 5
exam: CEP
