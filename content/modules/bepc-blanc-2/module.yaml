title: BEPC blanc 2
summary: Un second sujet d'une heure, avec trente nouvelles questions et plus de problèmes en plusieurs étapes.
kind: exam
subject: mixed
language: fr
grade: 9
exam: BEPC
creditCost: 3
