title: BEPC blanc 1
summary: Trente questions en une heure, dans six matières, pour faire le point et repérer les leçons à revoir.
kind: exam
subject: mixed
language: fr
grade: 9
exam: BEPC
