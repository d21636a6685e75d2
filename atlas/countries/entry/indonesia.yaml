in: ID
source: { name: Indonesian Immigration, url: "https://evisa.imigrasi.go.id", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: You can buy the visa online first and extend it once. Fill in the online arrival form before you fly.
    passports: eu AU CA CH CN GB IN JP KR MX NO NZ US ZA
  - entry: visa-free
    days: 30
    note: Fill in the online arrival form before you fly.
    passports: BR MY SG TH
