in: CL
source: { name: Chilean consular service, url: "https://www.consulado.gob.cl", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Keep the PDI tourist slip until you leave.
    passports: eu AR AU BR CA CH GB JP KR MX NO NZ US ZA
  - entry: visa-free
    days: 30
    passports: SG
  - entry: visa
    note: A valid US visa may exempt you, so check the conditions.
    passports: CN IN
