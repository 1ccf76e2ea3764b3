title: Bac blanc 2
summary: Un second sujet de 30 questions, avec davantage de calculs et d'expériences à interpréter, pour finir tes révisions.
kind: exam
subject: mixed
language: fr
grade: 12
exam: BAC
creditCost: 3
