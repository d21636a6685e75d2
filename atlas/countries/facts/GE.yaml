language: georgian
english: Younger people in Tbilisi speak English, and older people Russian.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere in cities.
  cash: Carry lari for minibuses and the mountains.
tipping:
  restaurants: Restaurants often add 10% or more. A little extra in cash reaches the waiter.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about five lari.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Tbilisi's tap water is treated, but drink bottled elsewhere.
  vaccines: No vaccinations are required. Consider hepatitis A and rabies vaccines.
  care: Private clinics in Tbilisi are good, and visitors must hold health insurance.
  pharmacies: Aversi, PSP and GPC pharmacies often open all night.
  medicines: Codeine, pregabalin and ADHD medicines are tightly controlled. Declare them with a certified prescription.
customs:
  greeting: Shake hands and say gamarjoba.
  dining: At a feast, wait for the toastmaster before drinking. Eat khinkali by hand.
  dress: In churches men wear long trousers, and women a skirt and headscarf.
  shopHours: Shops open at about 10 am and close late.
  alcohol: The drinking age is 18. Homemade chacha is very strong.
  manners:
    - Try English before Russian.
    - Foreigners have been fined and deported for joining protests.
safety:
  overview: Street crime is low, but protests in Tbilisi can turn violent.
  night: Central Tbilisi is safe late, away from demonstrations.
  tips:
    - Do not enter Abkhazia or South Ossetia.
    - Keep clear of sheepdogs, and have any bite treated.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/georgia", asOf: 2026-08 }
transport:
  taxis: Use Bolt, since street taxis have no meters.
  driving: Traffic keeps to the right. Overtaking is reckless, and mountain roads close in snow.
  trains: Book the Tbilisi to Batumi train ahead.
