in: CK
source: { name: Cook Islands Immigration, url: "https://mfai.gov.ck", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 31
    note: Have a ticket out and a place to stay booked.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO SG US ZA
  - entry: visa-free
    days: 90
    note: Have a return or onward ticket to show.
    passports: NZ
