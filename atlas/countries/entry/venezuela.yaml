in: VE
source: { name: Ministry of Foreign Affairs of Venezuela, url: "https://mppre.gob.ve", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Carry a hotel booking or a notarised invitation, and a ticket out.
    passports: eu AU BR CH GB JP KR MX NO NZ ZA
  - entry: visa
    note: Arriving without a visa can lead to detention.
    passports: CA CN IN US
