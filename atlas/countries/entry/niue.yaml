in: NU
source: { name: Government of Niue, url: "https://www.gov.nu", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Have a ticket out and a place to stay booked. Flights leave from New Zealand, whose entry rules also apply.
    passports: eu AU CA CH GB JP KR NO NZ SG US
