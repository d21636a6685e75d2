in: CR
source: { name: Costa Rican Migration Directorate, url: "https://www.migracion.go.cr", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 180
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: A valid US or Canadian visa may exempt you, so check the conditions.
    passports: CN IN
