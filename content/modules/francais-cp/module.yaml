title: Français CP
summary: Reconnais les lettres et les sons, assemble des syllabes et lis tes premières phrases.
kind: grade
subject: french
language: fr
grade: 1
