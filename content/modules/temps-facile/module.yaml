title: Les heures et les jours, pas à pas
summary: Tu apprends à trouver une date, à comprendre l'heure, à calculer une durée et à partir à temps.
kind: grade
subject: maths
language: fr
grade: 6
adapted: true
