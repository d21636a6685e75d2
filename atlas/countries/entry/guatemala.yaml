in: GT
source: { name: Guatemalan Migration Institute, url: "https://igm.gob.gt", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The 90 days are shared with El Salvador, Honduras and Nicaragua.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    passports: CN IN
