in: UY
source: { name: Government of Uruguay, url: "https://www.gub.uy", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    passports: eu AR AU BR CA CH CL GB JP MX NO NZ US ZA
  - entry: visa-free
    passports: KR SG
  - entry: visa
    passports: CN IN
