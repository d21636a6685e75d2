in: PA
source: { name: National Migration Service of Panama, url: "https://www.migracion.gob.pa", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Have a ticket out and proof of funds to show.
    passports: eu AU BR CH GB JP KR MX NO NZ SG ZA
  - entry: visa-free
    days: 180
    note: Have a ticket out and proof of funds to show.
    passports: CA US
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: CN IN
