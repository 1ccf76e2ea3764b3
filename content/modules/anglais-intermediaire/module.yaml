title: Anglais intermédiaire
summary: Raconter un événement, présenter ton expérience, négocier avec des conditions et écrire un courriel professionnel.
kind: language
subject: english
language: fr
creditCost: 3
