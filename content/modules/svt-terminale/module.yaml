title: SVT Terminale
summary: Explique le message nerveux, la glycémie, l'immunité, les cycles sexuels et l'hérédité comme on le demande au Bac.
kind: exam
subject: svt
language: fr
grade: 12
exam: BAC
