title: Physique-chimie au BEPC
summary: Forces, énergie, lentilles, électricité, réactions et pH, pour choisir la bonne loi et réussir tes calculs.
kind: exam
subject: physics
language: fr
grade: 9
exam: BEPC
