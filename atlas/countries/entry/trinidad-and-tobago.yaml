in: TT
source: { name: Immigration Division of Trinidad and Tobago, url: "https://nationalsecurity.gov.tt", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu BR CA CH GB IN JP KR NO SG US ZA
  - entry: visa
    passports: CN
