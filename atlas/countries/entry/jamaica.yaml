in: JM
source: { name: "Passport, Immigration and Citizenship Agency of Jamaica", url: "https://www.pica.gov.jm", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Fill in the free C5 form online before you fly.
    passports: AT AU BE BR CA CH CN CY DE DK ES FI FR GB GR IE IN IT JP KR LU MT MX NL NO NZ PT SE SG SI US ZA
  - entry: on-arrival
    note: Confirm with your airline before you fly.
    passports: BG HR RO
