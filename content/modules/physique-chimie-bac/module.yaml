title: Physique-chimie au Bac
summary: Étudie un projectile et une désintégration, calcule un pH, exploite un dosage et prévois le rendement d'une estérification.
kind: exam
subject: physics
language: fr
grade: 12
exam: BAC
