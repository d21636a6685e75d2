in: LB
source: { name: Lebanese General Security, url: "https://www.general-security.gov.lb", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: You will be refused if your passport shows a visit to Israel.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US
  - entry: visa
    passports: IN ZA
