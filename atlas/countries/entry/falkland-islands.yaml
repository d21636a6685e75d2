in: FK
source: { name: Falkland Islands Government, url: "https://www.falklands.gov.fk", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Have a ticket out, a place to stay and insurance that covers a medical flight.
    passports: eu AU BR CA CH GB JP KR NO NZ SG US
