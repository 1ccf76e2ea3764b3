title: CEP blanc 2
summary: Mesure tes progrès avec 30 nouvelles questions dans les quatre matières, dont des problèmes à plusieurs étapes.
kind: exam
subject: mixed
language: fr
grade: 5
exam: CEP
creditCost: 2
