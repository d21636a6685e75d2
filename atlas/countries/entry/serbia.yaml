in: RS
source: { name: Ministry of Foreign Affairs of Serbia, url: "https://www.mfa.gov.rs", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: You may be refused if you come from Kosovo without having entered Serbia first.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa-free
    days: 30
    passports: CN
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: IN ZA
