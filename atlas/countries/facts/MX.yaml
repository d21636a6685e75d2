language: spanish
english: English is common in resorts and limited elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in most city businesses. Choose to pay in pesos.
  cash: Carry pesos for markets and tips, and use cash machines inside banks.
  taxes: Prices include VAT. Some states charge a separate visitor tax.
tipping:
  restaurants: Leave 10 to 15%, and check that it has not been added.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter or housekeeper 30 to 50 pesos.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water. Restaurant ice is normally purified.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria is rare and mostly in Chiapas.
  care: Private hospitals are good and want a deposit first.
  pharmacies: Pharmacies are everywhere, often with a cheap doctor next door. Loose pills sold to tourists can contain fentanyl.
  medicines: Cold remedies with pseudoephedrine are banned.
customs:
  greeting: Say buenos días before asking anything.
  dining: The main meal is at 2 or 3 pm, and the bill comes only when you ask.
  dress: Shorts are for the coast, and inland cities dress more formally.
  shopHours: Shops open daily until about 8 pm. Most museums close on Mondays.
  alcohol: The drinking age is 18. Street drinking is illegal.
  smoking: Vapes may not be brought in, and smoking is banned on beaches and terraces.
  manners:
    - Put toilet paper in the bin where there is one.
    - Ask before photographing Indigenous people.
safety:
  overview: The main tourist areas are mostly safe, but cartel violence is severe in some states.
  night: Keep to busy districts, and book a ride at night.
  tips:
    - Check the advice for each state on your route.
    - Watch your drink, and never buy drugs.
    - Hurricane season runs from June to November.
advisory:
  score: 2
  reason: The main concerns are violent crime and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mexico", asOf: 2026-08 }
transport:
  taxis: Use Uber, DiDi or an official rank rather than hailing a cab.
  driving: Traffic keeps to the right. Use toll roads by day, and buy Mexican liability insurance.
  trains: First-class buses link most cities, and the Tren Maya circles the Yucatán.
