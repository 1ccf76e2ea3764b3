title: Histoire-géographie au Bac
summary: Explique l'ONU, la guerre froide, les indépendances et l'intégration africaine, en t'exerçant aux méthodes de l'épreuve.
kind: exam
subject: history
language: fr
grade: 12
exam: BAC
