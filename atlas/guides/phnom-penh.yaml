name: Phnom Penh
depth: short
country: KH
region: asia
timeZone: Asia/Phnom_Penh
at: [11.5660, 104.9290]
categories: [city]
tagline: Golden roofs and a terrible past
expect: >-
  Cambodia's capital stands where the Tonlé Sap meets the Mekong, with a royal quarter among fast-rising towers.
  The two Khmer Rouge sites are harrowing, and best followed by an empty afternoon. Pavements are blocked and bags get snatched from passing motorbikes; much closes at Khmer New Year in mid-April.
highlights: [The Silver Pagoda, Survivors' voices at Tuol Sleng, Dusk on the riverfront]
bestMonths: [1, 2, 11, 12]
nights: [2, 3]
climate:
  highC: [32, 33, 35, 35, 35, 34, 33, 33, 32, 31, 31, 31]
  lowC: [22, 23, 24, 26, 26, 25, 25, 25, 25, 24, 24, 22]
  rainDays: [1, 1, 3, 6, 13, 14, 16, 16, 19, 17, 8, 3]
transport: { mode: taxi, kmh: 17, accessMinutes: 6, advice: "Order tuk-tuks with Grab or PassApp, and keep bags between your feet. Small change is in riel even when you pay in dollars." }
areas:
  - { name: Riverside, aka: [Daun Penh], at: [11.5680, 104.9280], stay: true, about: "The palace and French quarter along the quay." }
  - { name: BKK1, at: [11.5500, 104.9230], stay: true, about: "Cafés and flats south of the Independence Monument." }
  - { name: Dangkao, at: [11.4844, 104.9020], about: "The southern outskirts." }
hubs:
  - { name: Techo International Airport, is: airport, code: KTI, at: [11.3600, 104.9210], by: taxi, minutes: 55, how: "The airport that opened in 2025 is over 20 kilometres south; take a taxi or the express bus." }
dishes:
  - { name: kuy teav, for: meal, about: "Clear pork noodle soup, eaten at breakfast." }
  - { name: bai sach chrouk, for: meal, about: "Charcoal-grilled pork on rice with pickles." }
  - { name: prahok ktis, for: meal, about: "A dip of fermented fish, pork and coconut with raw vegetables." }
sights:
  - { name: Royal Palace and Silver Pagoda, aka: [Royal Palace of Cambodia], is: palace, area: Riverside, at: [11.5635, 104.9320], fame: 5, minutes: 100, tags: [architecture, history, religion], setting: mixed, price: 1, hours: "08:00-11:00,14:00-17:00",
      why: "A floor of five thousand silver tiles", about: "The king lives here, so knees and upper arms must be covered." }
  - { name: Tuol Sleng Genocide Museum, aka: [S-21], is: museum, area: BKK1, at: [11.5494, 104.9177], fame: 5, minutes: 120, tags: [history], setting: mixed, price: 1, hours: "08:00-17:00", kids: no,
      why: "The school that became a torture prison", about: "Classrooms hold the photographs taken of each prisoner on arrival." }
  - { name: Choeung Ek, aka: [Killing Fields], is: landmark, area: Dangkao, at: [11.4844, 104.9020], fame: 5, minutes: 100, tags: [history], setting: outdoor, price: 1, hours: "07:30-17:30", kids: no,
      why: "Mass graves in a quiet orchard", about: "An audio guide narrated by a survivor leads to the memorial stupa." }
  - { name: National Museum of Cambodia, is: museum, area: Riverside, at: [11.5657, 104.9292], fame: 4, minutes: 80, tags: [art, history], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "The statues missing from Angkor", about: "Red pavilions round a lotus court, with looted pieces lately returned." }
  - { name: Central Market, aka: [Phsar Thmei], is: market, area: Riverside, at: [11.5696, 104.9210], fame: 4, minutes: 50, tags: [architecture, shopping], setting: indoor, price: 0, hours: "07:00-17:00", best: morning,
      why: "A yellow art deco dome", about: "Four wings of stalls spread from the jewellers' hall of 1937." }
  - { name: Wat Phnom, is: temple, area: Riverside, at: [11.5761, 104.9231], fame: 4, minutes: 40, tags: [religion, nature], setting: mixed, price: 1, hours: "07:00-18:00",
      why: "The little hill that named the city", about: "People leave lipstick and banknotes for its founder, Lady Penh." }
  - { name: Sisowath Quay, is: quarter, area: Riverside, at: [11.5680, 104.9315], fame: 4, minutes: 50, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Aerobics, monks and lotus sellers", about: "The whole town comes to the river wall for the breeze." }
  - { name: Mekong sunset boat, is: boat, area: Riverside, at: [11.5745, 104.9275], fame: 3, minutes: 75, tags: [views], setting: outdoor, price: 1, hours: "17:00-18:15", best: sunset, kids: great,
      why: "Palace spires from the water", about: "Wooden boats pass fishing families moored at the confluence." }
  - { name: Russian Market, aka: [Tuol Tompoung Market], is: market, area: BKK1, at: [11.5405, 104.9148], fame: 3, minutes: 55, tags: [shopping, food], setting: indoor, price: 0, hours: "07:00-16:30",
      why: "Silk, spanners and factory seconds", about: "A dim, hot warren named for its customers in the 1980s." }
  - { name: Independence Monument, is: landmark, area: BKK1, at: [11.5564, 104.9282], fame: 3, minutes: 15, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A lotus tower of a hundred serpents", about: "Vann Molyvann designed it in 1958." }
  - { name: Wat Ounalom, is: temple, area: Riverside, at: [11.5680, 104.9297], fame: 2, minutes: 30, tags: [religion], setting: mixed, price: 0, hours: "07:00-18:00",
      why: "The seat of Cambodian Buddhism", about: "An old stupa is said to hold one of the Buddha's eyebrow hairs." }
  - { name: Bassac Lane, is: nightlife, area: BKK1, at: [11.5530, 104.9310], fame: 3, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "17:00-24:00", best: evening, kids: no,
      why: "An alley of very small bars", about: "It turns off Street 308." }
eateries:
  - { name: Malis, area: BKK1, at: [11.5530, 104.9288], cuisine: [cambodian], price: 3, serves: [breakfast, lunch, dinner], hours: "07:00-22:00", why: "Revived Khmer dishes round a pond" }
  - { name: David's Noodles, area: Riverside, at: [11.5668, 104.9290], cuisine: [noodles], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "10:30-22:00", kids: great, why: "Noodles pulled on the pavement" }
  - { name: Eleven One Kitchen, area: BKK1, at: [11.5497, 104.9240], cuisine: [cambodian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "08:00-21:30", why: "Home cooking in a leafy yard" }
  - { name: Elephant Bar, area: Riverside, at: [11.5763, 104.9183], cuisine: [bar], price: 3, serves: [drinks, snack], hours: "14:00-23:00", why: "Gin where the war reporters stayed" }
