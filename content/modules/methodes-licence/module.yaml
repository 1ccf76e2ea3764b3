title: Réussir à l'université
summary: Organiser votre semestre, prendre des notes en amphi, retenir durablement et citer vos sources.
kind: lmd
subject: methods
language: fr
lmdLevel: L
