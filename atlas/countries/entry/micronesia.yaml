in: FM
source: { name: Government of the Federated States of Micronesia, url: "https://gov.fm", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG ZA
  - entry: visa-free
    passports: US
