title: Mathématiques 6e
summary: Calcule dans le bon ordre, reconnais multiples et diviseurs, décris droites et segments, et mesure un angle.
kind: grade
subject: maths
language: fr
grade: 6
