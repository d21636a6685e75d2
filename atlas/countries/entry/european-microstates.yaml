in: MC SM VA
source: { name: European Commission, url: "https://home-affairs.ec.europa.eu/policies/schengen/visa-policy_en", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: There is no border check, and Schengen rules apply.
    passports: eu AU BR CA CH GB IS JP KR LI MX NO NZ SG US
  - entry: visa
    note: You need a Schengen visa, since you arrive through France or Italy.
    passports: CN IN ZA
