name: Addis Ababa
aka: [Addis Abeba, Finfinne]
depth: short
country: ET
region: africa
timeZone: Africa/Addis_Ababa
at: [9.0170, 38.7650]
categories: [city]
tagline: Coffee and incense at 2,400 metres
expect: "Ethiopia's highland capital is being rebuilt at speed, and whole old districts have gone for boulevards and parks, so confirm that smaller places still stand. Its churches, food and music are like nowhere else. Several governments advise against non-essential travel to Ethiopia, and all travel to some regions. Pickpockets are skilled, and it pours from late June to September."
highlights: [Haile Selassie's rooms at the university, Injera from a shared tray, A macchiato at Tomoca]
bestMonths: [1, 2, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [24, 25, 25, 25, 25, 23, 21, 21, 22, 23, 23, 23]
  lowC: [8, 9, 11, 12, 12, 11, 11, 11, 11, 10, 8, 7]
  rainDays: [2, 4, 6, 8, 8, 16, 25, 25, 17, 4, 1, 1]
transport: { mode: taxi, kmh: 20, accessMinutes: 8, advice: "Call metered cars through the Ride or Feres apps, or have your hotel do it. Never photograph palaces or soldiers." }
areas:
  - { name: Kazanchis, aka: [Meskel Square], at: [9.0140, 38.7640], stay: true, about: "Hotels round the conference halls." }
  - { name: Arat Kilo, at: [9.0350, 38.7630], about: "Palaces, museums and the university." }
  - { name: Piazza and Merkato, at: [9.0330, 38.7470], about: "The old commercial side." }
  - { name: Bole, at: [8.9940, 38.7860], stay: true, about: "Restaurants near the airport." }
  - { name: Entoto, at: [9.0870, 38.7560], about: "A eucalyptus ridge at 3,000 metres." }
hubs:
  - { name: Bole Airport, is: airport, code: ADD, at: [8.9835, 38.7960], by: taxi, minutes: 20, how: "Most hotels run a free shuttle." }
dishes:
  - { name: beyaynetu, for: meal, diets: [vegetarian, vegan], about: "A ring of lentil and vegetable stews on injera." }
  - { name: doro wat, for: meal, about: "Chicken and egg in a dark berbere sauce." }
  - { name: buna, for: drink, diets: [vegetarian, vegan], about: "Coffee roasted before you and poured from a clay pot." }
sights:
  - { name: National Museum of Ethiopia, is: museum, area: Arat Kilo, at: [9.0383, 38.7618], fame: 5, minutes: 75, tags: [history, science], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "The home of Lucy", about: "What you see of the 3.2-million-year-old skeleton is usually a cast.", tip: "It has reopened after renovation, though the art and ethnography floors may still be shut." }
  - { name: Holy Trinity Cathedral, is: church, area: Arat Kilo, at: [9.0308, 38.7665], fame: 5, minutes: 55, tags: [religion, history], setting: mixed, price: 1, hours: "09:00-12:00,14:00-17:00",
      why: "The last emperor's granite tomb", about: "Sylvia Pankhurst is buried outside." }
  - { name: Ethnological Museum, is: museum, area: Arat Kilo, at: [9.0467, 38.7578], fame: 4, minutes: 95, tags: [history, art], setting: indoor, price: 1, hours: "09:00-16:30",
      why: "Icons beside the imperial bathroom", about: "The country's peoples are followed from birth to burial." }
  - { name: Unity Park, is: palace, area: Arat Kilo, at: [9.0250, 38.7635], fame: 4, minutes: 150, tags: [history, animals], setting: mixed, price: 2, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Menelik's halls and black-maned lions", about: "Bring a passport to enter the palace compound." }
  - { name: Merkato, aka: [Addis Mercato], is: market, area: Piazza and Merkato, at: [9.0305, 38.7390], fame: 4, minutes: 85, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 09:00-17:00", best: morning, kids: dull,
      why: "Where nothing is thrown away", about: "Take a guide to find the spice and scrap-metal quarters." }
  - { name: Red Terror Martyrs' Memorial Museum, is: museum, area: Kazanchis, at: [9.0102, 38.7633], fame: 4, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "09:00-17:30", kids: no,
      why: "Survivors of the Derg show you round", about: "The last room holds bones from mass graves." }
  - { name: St George's Cathedral, is: church, area: Piazza and Merkato, at: [9.0368, 38.7515], fame: 3, minutes: 45, tags: [religion, art], setting: mixed, price: 1, hours: "Tu-Su 09:00-12:00,14:00-17:00",
      why: "An octagon where emperors were crowned", about: "A deacon demonstrates the drum and prayer stick." }
  - { name: Adwa Victory Memorial, is: museum, area: Piazza and Merkato, at: [9.0345, 38.7525], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "How Italy was beaten in 1896", about: "The huge complex opened in 2024." }
  - { name: Entoto Park, is: park, area: Entoto, at: [9.0830, 38.7450], fame: 3, minutes: 120, tags: [nature, views], setting: outdoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: great, effort: moderate,
      why: "The woods where the runners train", about: "Cafés and zip lines are strung along paved paths." }
  - { name: Entoto Maryam Church, is: church, area: Entoto, at: [9.0895, 38.7635], fame: 3, minutes: 50, tags: [history, religion], setting: mixed, price: 1, hours: "09:00-16:30",
      why: "The capital before it moved downhill", about: "Menelik's thatched palace stands behind it." }
  - { name: Meskel Square, is: square, area: Kazanchis, at: [9.0103, 38.7612], fame: 3, minutes: 25, tags: [local-life], setting: outdoor, price: 0, hours: "06:00-20:00",
      why: "Terraces made for a giant bonfire", about: "It is lit for the feast of the Cross in late September." }
eateries:
  - { name: Yod Abyssinia, area: Bole, at: [8.9915, 38.7935], cuisine: [ethiopian], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-23:00", kids: great,
      why: "Honey wine and shoulder dancing" }
  - { name: Kategna, area: Bole, at: [8.9930, 38.7850], cuisine: [ethiopian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00",
      why: "Where Addis families go for shiro" }
  - { name: Tomoca, area: Piazza and Merkato, at: [9.0308, 38.7508], cuisine: [cafe], price: 1, serves: [snack], hours: "Mo-Sa 07:00-19:00",
      why: "Standing-room coffee since 1953" }
  - { name: 2000 Habesha, area: Bole, at: [9.0010, 38.7815], cuisine: [ethiopian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00",
      why: "A buffet of stews on Namibia Street" }
