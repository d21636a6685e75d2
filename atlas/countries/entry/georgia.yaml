in: GE
source: { name: Georgian consular service, url: "https://www.geoconsul.gov.ge", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 365
    note: Carry proof of health and accident insurance.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa-free
    days: 30
    note: Carry proof of health and accident insurance.
    passports: CN
  - entry: e-visa
    days: 30
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: IN
