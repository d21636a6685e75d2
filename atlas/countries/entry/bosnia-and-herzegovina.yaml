in: BA
source: { name: Ministry of Foreign Affairs of Bosnia and Herzegovina, url: "https://www.mvp.gov.ba", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US
  - entry: visa
    note: A valid multiple-entry Schengen or US visa allows up to 30 days instead.
    passports: IN ZA
