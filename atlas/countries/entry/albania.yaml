in: AL
source: { name: Albanian Ministry for Europe and Foreign Affairs, url: "https://punetejashtme.gov.al", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US
  - entry: e-visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: IN ZA
