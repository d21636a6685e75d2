in: PE
source: { name: Government of Peru, url: "https://www.gob.pe/migraciones", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The officer decides how many days you get, and records them online.
    passports: eu AR AU BR CA CH CL GB JP KR NO NZ SG US ZA
  - entry: visa-free
    passports: MX
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: CN IN
