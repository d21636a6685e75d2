english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep US dollars for night markets.
tipping:
  restaurants: Leave about 15% unless service is on the bill.
  taxis: Add 10 to 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals charge US prices.
  pharmacies: Pharmacies need a US prescription.
customs:
  greeting: Say håfa adai.
  dining: Guests at a village fiesta are expected to eat well.
  dress: Dress is casual.
  shopHours: Malls open daily.
  alcohol: The drinking age is 21.
  manners:
    - Do not climb on ancient latte stones.
safety:
  overview: Guam is generally safe, with some theft from cars.
  night: Tumon is safe in the evening.
  tips:
    - Never swim beyond the reef.
    - Typhoons can come in any month.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guam", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and costly.
  driving: Traffic keeps to the right. Roads are slick when wet.
