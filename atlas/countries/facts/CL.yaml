language: spanish
english: English is limited outside hotels and tour firms.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep pesos for markets and villages. Cash machines charge high fees.
  taxes: Hotels waive VAT for visitors who pay in US dollars or with a foreign card.
tipping:
  restaurants: A 10% tip is suggested on the bill, and most people accept it.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter 1,000 to 2,000 pesos.
emergency: { police: "133", ambulance: "131", fire: "132" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in cities, but drink bottled in San Pedro de Atacama.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised. There is no malaria.
  care: Private clinics in Santiago are excellent and costly.
  pharmacies: Cruz Verde, Salcobrand and Ahumada are the main pharmacy chains.
customs:
  greeting: Women get one kiss on the cheek, and men shake hands.
  dining: Lunch is the main meal, and once is an evening tea.
  dress: Dress is casual. Bring layers and strong sunscreen.
  shopHours: Malls open daily, and small shops shut on Sundays.
  alcohol: The drinking age is 18. Street drinking is illegal.
  manners:
    - Declare all fruit, seeds and meat at the border, or be fined.
    - The Pinochet years divide people.
safety:
  overview: Chile is fairly safe, but theft is common in Santiago, Valparaíso and Calama.
  night: Avoid downtown Santiago and Valparaíso's port after dark.
  tips:
    - Thieves puncture hire car tyres, so stop only somewhere busy.
    - After a strong earthquake on the coast, go to high ground.
advisory:
  score: 2
  reason: The main concerns are crime and occasional unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/chile", asOf: 2026-08 }
transport:
  taxis: Use Uber, Cabify or an official airport desk, since taxi card scams are common.
  driving: Traffic keeps to the right. Taking a hire car to Argentina needs a permit.
  trains: Coaches go almost everywhere, and trains only south from Santiago.
