in: SV
source: { name: Migration Directorate of El Salvador, url: "https://www.migracion.gob.sv", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Days spent in Guatemala, Honduras and Nicaragua may count towards your stay.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    passports: CN IN
