language: spanish
english: Some English is spoken in Buenos Aires and Patagonian resorts.
weekend: [6, 7]
money:
  cards: Cards work widely, though many places give a discount for cash.
  cash: Cash machines have high fees and low limits, so bring clean US$100 notes to change.
  taxes: Hotels waive VAT for visitors who pay with a foreign card.
tipping:
  restaurants: Leave 10% in cash. The cubierto is a cover charge rather than a tip.
  taxis: Round a taxi fare up.
  hotels: Give a porter a US dollar's worth a bag.
emergency: { police: "911", ambulance: "107", fire: "100" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in Buenos Aires and most cities.
  vaccines: No vaccinations are required. The yellow fever vaccine is advised for Iguazú, and dengue occurs in summer.
  care: Private hospitals are good, and visitors should carry proof of insurance.
  pharmacies: A pharmacy is a farmacia, and the one on duty is de turno.
customs:
  greeting: One kiss on the cheek is usual, between men too.
  dining: Dinner starts at 9 pm or later. Do not stir the straw in a shared mate.
  dress: Dress is smart casual in the capital.
  shopHours: Outside Buenos Aires, shops close from about 1 to 5 pm.
  alcohol: The drinking age is 18.
  manners:
    - The Falklands, here the Malvinas, are a sensitive subject.
safety:
  overview: Argentina is fairly safe, but phone snatching is common in Buenos Aires.
  night: Busy districts are lively very late. Avoid La Boca and Retiro station after dark.
  tips:
    - Walk on if someone offers to clean a stain off you.
    - Protests and strikes often block roads.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/argentina", asOf: 2026-08 }
transport:
  taxis: Use Uber or Cabify, or a metered radio taxi.
  driving: Traffic keeps to the right. Fill up whenever you can in Patagonia.
  trains: Long-distance trains are few, so fly or take a sleeper coach.
