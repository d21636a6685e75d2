in: AR
source: { name: National Migration Directorate of Argentina, url: "https://www.argentina.gob.ar/interior/migraciones", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Carry proof of health insurance.
    passports: eu AU BR CA CH CL CO GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: A valid US visa may exempt you, so check the conditions.
    passports: CN IN
