title: Français Seconde
summary: Analyse un texte littéraire grâce aux figures de style, aux points de vue, à la versification et aux tonalités.
kind: grade
subject: french
language: fr
grade: 10
