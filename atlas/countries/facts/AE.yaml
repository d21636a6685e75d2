language: arabic
english: English is spoken almost everywhere.
weekend: [6, 7]
money:
  cards: Cards and phones pay for nearly everything.
  cash: Keep a few dirhams for souks, boats and tips.
  taxes: Hotels add service charges and a nightly tourism fee.
tipping:
  restaurants: Leave 10 to 15%, even where service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter or valet 5 to 10 dirhams.
emergency: { police: "999", ambulance: "998", fire: "997" }
health:
  isTapWaterSafe: true
  water: Tap water is desalinated and safe, though most people drink bottled.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals are excellent and costly, and ask for proof of insurance.
  pharmacies: Pharmacies are everywhere, and many open all night.
  medicines: Codeine, tramadol and many psychiatric medicines need approval before you fly. CBD and poppy seeds are banned.
customs:
  greeting: Let someone of the other sex offer a hand first.
  dining: Eat and pass food with your right hand. Be discreet about eating by day in Ramadan.
  dress: Cover shoulders and knees in malls. Women cover their hair in mosques.
  shopHours: Malls open daily from 10 am to 10 pm or later.
  alcohol: The age is 21, in licensed places only. Sharjah is dry, and being drunk in public is an offence.
  manners:
    - Swearing, rude gestures and critical posts can lead to arrest.
    - Do not kiss in public or photograph people without asking.
    - Same-sex relations are illegal.
safety:
  overview: Street crime is rare, but laws are strict and regional conflict can close the airspace.
  night: Cities are safe to walk at night.
  tips:
    - Follow official alerts, and never film an attack or a military site.
    - Stay out of the midday sun from May to September.
advisory:
  score: 3
  reason: The main concerns are the risk of missile and drone attacks in the region.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/united-arab-emirates", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, and Careem and Uber work.
  driving: Traffic keeps to the right. The alcohol limit is zero, and cameras are everywhere.
  trains: Dubai's metro needs a Nol card and has a carriage for women.
