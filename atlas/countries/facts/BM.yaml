english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: US dollars are accepted at par.
tipping:
  restaurants: Most restaurants add about 17% for service.
  taxis: Add about 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is rain from the roof, and hotels treat it.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: The hospital is good and very costly.
  pharmacies: Pharmacies need a local prescription.
customs:
  greeting: Always say good morning, on buses too.
  dining: Book dinner in summer.
  dress: Dress is smart casual, and swimwear is only for the beach.
  shopHours: Shops close at about 5 pm.
  alcohol: The drinking age is 18.
  manners:
    - Even a little cannabis leads to arrest.
safety:
  overview: Bermuda is safe, and scooter crashes are the main risk.
  night: Avoid Hamilton's back streets late.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bermuda", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and costly.
  driving: Traffic keeps to the left. Visitors may hire only scooters and tiny electric cars.
