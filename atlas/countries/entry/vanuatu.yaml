in: VU
source: { name: Vanuatu Immigration, url: "https://immigration.gov.vu", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
