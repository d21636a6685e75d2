name: Nicosia
aka: [Lefkosia, Lefkoşa]
depth: short
country: CY
region: europe
timeZone: Asia/Nicosia
at: [35.1720, 33.3615]
categories: [city, hidden-gems]
tagline: One ring of walls, two halves
expect: >-
  A UN buffer zone cuts through the star-shaped Venetian walls of Cyprus's capital, and you can cross it on foot with a passport.
  The south has the museums and bars, the Turkish Cypriot north the Gothic and Ottoman buildings. EU roaming and many insurance policies stop at the line, and summer afternoons near 40 degrees.
highlights: [Crossing the Green Line on Ledra Street, Coffee in a caravanserai, A clay army at the Cyprus Museum]
bestMonths: [3, 4, 5, 10, 11]
nights: [1, 2]
climate:
  highC: [16, 16, 20, 25, 30, 34, 37, 37, 34, 29, 22, 17]
  lowC: [6, 5, 7, 11, 15, 20, 23, 23, 19, 16, 11, 7]
  rainDays: [7, 6, 5, 3, 3, 1, 0, 0, 1, 3, 5, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 22, accessMinutes: 8, advice: "The walled city is under two kilometres across. Use the Ledra Street crossing on foot, and do not photograph military posts.", links: [[Old City, North Nicosia, walk, 15]] }
areas:
  - { name: Old City, at: [35.1720, 33.3630], stay: true, about: "The southern half of the walled town." }
  - { name: North Nicosia, at: [35.1768, 33.3630], about: "Bazaars and mosques beyond the checkpoint." }
hubs:
  - { name: Larnaca Airport, is: airport, code: LCA, at: [34.8700, 33.6090], by: taxi, minutes: 45, how: "Take a taxi, or the Kapnos shuttle to the edge of the city." }
  - { name: Solomos Square bus station, is: coach, at: [35.1700, 33.3585], by: walk, minutes: 6, how: "Intercity buses from the coast stop on the walls." }
dishes:
  - { name: sheftalia, for: meal, about: "Pork and parsley sausages grilled in caul, served in pitta." }
  - { name: koupepia, for: meal, about: "Vine leaves rolled round meat and rice in tomato." }
  - { name: mahalepi, for: snack, diets: [vegetarian, vegan], about: "Cold cornflour pudding in rose syrup." }
sights:
  - { name: Cyprus Museum, is: museum, area: Old City, at: [35.1717, 33.3556], fame: 5, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Fr 08:00-18:00; Sa 09:00-17:00; Su 10:00-13:00",
      why: "Ranks of terracotta worshippers", about: "The island's best finds, from Stone Age idols to the royal tombs of Salamis." }
  - { name: Ledra Street, is: quarter, area: Old City, at: [35.1742, 33.3614], fame: 5, minutes: 45, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A high street with a checkpoint in it", about: "Side lanes end in oil drums and sandbags, and the crossing reopened in 2008." }
  - { name: Büyük Han, is: landmark, area: North Nicosia, at: [35.1763, 33.3625], fame: 5, minutes: 45, tags: [architecture, shopping], setting: mixed, price: 0, hours: "Mo-Sa 09:00-17:00",
      why: "An Ottoman inn of 1572", about: "Craft workshops fill two storeys of arches around a tiny mosque." }
  - { name: Selimiye Mosque, is: mosque, area: North Nicosia, at: [35.1765, 33.3645], fame: 4, minutes: 25, tags: [architecture, religion], setting: mixed, price: 0, hours: "09:00-17:00; Fr 14:30-17:00",
      why: "A French cathedral with minarets", about: "The Lusignan kings were crowned here.", tip: "After years of restoration, entry may still be limited to the outside." }
  - { name: Shacolas Tower Observatory, aka: [Ledra Observatory], is: viewpoint, area: Old City, at: [35.1718, 33.3616], fame: 3, minutes: 30, tags: [views], setting: indoor, price: 1, hours: "10:00-17:00", kids: great,
      why: "Both halves from the eleventh floor", about: "Windows look across the line to the Kyrenia mountains." }
  - { name: Leventis Municipal Museum, is: museum, area: Old City, at: [35.1705, 33.3619], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:30",
      why: "Every ruler the city has had", about: "Maps, costumes and medieval bowls in a merchant's mansion." }
  - { name: A. G. Leventis Gallery, is: gallery, area: Old City, at: [35.1683, 33.3585], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Th-Su 10:00-17:00",
      why: "Monet, and village Cyprus in 17 metres", about: "A businessman's Paris, Greek and Cypriot pictures, a floor for each." }
  - { name: St John's Cathedral, is: church, area: Old City, at: [35.1731, 33.3678], fame: 3, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:00-12:00",
      why: "Small, plain and painted all over inside", about: "It stands in the yard of the Archbishop's Palace." }
  - { name: Bandabulya, is: market, area: North Nicosia, at: [35.1756, 33.3645], fame: 3, minutes: 30, tags: [food, shopping], setting: indoor, price: 0, hours: "Mo-Sa 08:00-15:00", best: morning,
      why: "Turkish delight in a 1930s hall", about: "The covered market backs straight onto the buffer zone." }
  - { name: Eleftheria Square, is: square, area: Old City, at: [35.1693, 33.3607], fame: 3, minutes: 35, tags: [architecture, nature], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Zaha Hadid's curves in the Venetian moat", about: "A white bridge floats above palms and lit fountains." }
  - { name: Famagusta Gate, is: landmark, area: Old City, at: [35.1743, 33.3711], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The grandest way through the walls", about: "Restored lanes of sandstone houses lie just north of it." }
eateries:
  - { name: Zanettos, area: Old City, at: [35.1722, 33.3645], cuisine: [cypriot], price: 2, serves: [dinner], hours: "18:30-23:30", book: advised, why: "Meze without a menu since 1938" }
  - { name: Piatsa Gourounaki, area: Old City, at: [35.1735, 33.3620], cuisine: [greek, grill], price: 1, serves: [lunch, dinner], hours: "12:00-23:00", why: "Pork skewers just off Ledra Street" }
  - { name: Sedirhan, area: North Nicosia, at: [35.1762, 33.3627], cuisine: [cypriot], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-16:00", why: "Börek rolled in the inn's courtyard" }
  - { name: To Anamma, area: Old City, at: [35.1722, 33.3612], cuisine: [cypriot], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", why: "Grills and halloumi in a back garden" }
