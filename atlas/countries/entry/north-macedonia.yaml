in: MK
source: { name: Ministry of Foreign Affairs of North Macedonia, url: "https://mfa.gov.mk", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: CN IN ZA
