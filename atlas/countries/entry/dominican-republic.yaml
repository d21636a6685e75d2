in: DO
source: { name: Dominican Migration Directorate, url: "https://migracion.gob.do", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Fill in the free e-ticket for both arrival and departure.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: CN IN
