title: Histoire et géographie pour le CEP
summary: Situe les grands empires, la colonisation et les indépendances, puis décris les paysages et les activités de l'Afrique.
kind: exam
subject: history
language: fr
grade: 5
exam: CEP
