in: CU
source: { name: eVisa Cuba, url: "https://evisacuba.cu", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 90
    note: You also need health insurance and the D'Viajeros form. A visit ends your eligibility for the US ESTA.
    passports: eu AU BR CA CH GB IN JP KR MX NO NZ ZA
  - entry: e-visa
    days: 90
    note: US law bans tourism, so your trip must fit a permitted category.
    passports: US
  - entry: visa-free
    days: 90
    passports: CN
