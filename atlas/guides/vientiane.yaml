name: Vientiane
aka: [Viangchan]
depth: short
country: LA
region: asia
timeZone: Asia/Vientiane
at: [17.9650, 102.6070]
categories: [city, hidden-gems]
tagline: A drowsy capital on the Mekong
expect: >-
  The capital of Laos is a low town of temples, French bakeries and ministries, looking across the river at Thailand.
  Two days are enough before the fast train north. March and April are hot and smoky, and travellers have died from tainted spirits in Laos, so refuse free shots and keep to sealed drinks.
highlights: [The gold stupa of That Luang, Concrete demons at Buddha Park, A Beerlao as the sun sets over Thailand]
bestMonths: [1, 2, 11, 12]
nights: [1, 3]
climate:
  highC: [29, 31, 33, 35, 33, 32, 32, 31, 31, 31, 30, 28]
  lowC: [17, 19, 22, 24, 25, 25, 25, 25, 24, 23, 20, 17]
  rainDays: [1, 2, 4, 7, 14, 17, 19, 20, 16, 8, 2, 1]
transport: { mode: taxi, kmh: 24, accessMinutes: 8, advice: "The centre is walkable in the cooler hours. The Loca and Xanh SM apps are cheaper than bargaining with tuk-tuks, and bus 14 goes to Buddha Park." }
areas:
  - { name: Riverside, aka: [Chanthabouly], at: [17.9640, 102.6100], stay: true, about: "Temples and guesthouses in three streets along the Mekong." }
  - { name: That Luang, at: [17.9750, 102.6300], about: "The ceremonial avenue and its monuments." }
  - { name: Xieng Khuan, at: [17.9123, 102.7650], about: "Riverside villages 25 kilometres downstream." }
hubs:
  - { name: Wattay Airport, is: airport, code: VTE, at: [17.9750, 102.5680], by: taxi, minutes: 15, how: "Buy a taxi coupon in arrivals." }
  - { name: Vientiane railway station, is: station, at: [18.0520, 102.6840], by: taxi, minutes: 40, how: "The Laos-China line stops far out, and security takes as long as at an airport." }
dishes:
  - { name: laap, for: meal, about: "Minced meat with mint, lime and toasted rice, scooped up with sticky rice." }
  - { name: khao piak sen, for: meal, about: "Thick, chewy noodles in chicken broth." }
  - { name: nam khao, for: meal, about: "Crumbled fried rice balls with sour pork, wrapped in lettuce." }
sights:
  - { name: Pha That Luang, is: temple, area: That Luang, at: [17.9766, 102.6365], fame: 5, minutes: 65, tags: [religion, history], setting: outdoor, price: 1, hours: "08:00-12:00,13:00-16:00",
      why: "The golden emblem of Laos", about: "A 16th-century stupa with a reclining Buddha in the temple next door." }
  - { name: Patuxai, is: landmark, area: That Luang, at: [17.9706, 102.6186], fame: 5, minutes: 45, tags: [architecture, views], setting: mixed, price: 1, hours: "08:00-16:30", effort: moderate,
      why: "A triumphal arch of runway cement", about: "America gave the concrete for an airport, and stairs climb to the roof." }
  - { name: Buddha Park, is: park, area: Xieng Khuan, at: [17.9123, 102.7650], fame: 4, minutes: 80, tags: [art, religion], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great,
      why: "Climb through hell inside a pumpkin", about: "A mystic and his untrained followers cast 200 gods here from 1958." }
  - { name: Wat Si Saket, is: temple, area: Riverside, at: [17.9631, 102.6116], fame: 4, minutes: 45, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-12:00,13:00-16:00",
      why: "Thousands of Buddhas in tiny niches", about: "The one temple that the Siamese spared in 1828." }
  - { name: COPE Visitor Centre, is: museum, area: Riverside, at: [17.9617, 102.6185], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 0, hours: "09:00-16:00",
      why: "Living with unexploded bombs", about: "A prosthetics charity explains the legacy of America's secret air war." }
  - { name: Haw Phra Kaew, is: museum, area: Riverside, at: [17.9615, 102.6115], fame: 3, minutes: 35, tags: [art, history], setting: indoor, price: 1, hours: "08:00-12:00,13:00-16:00",
      why: "The Emerald Buddha's former home", about: "Lao bronzes line the terrace of the rebuilt royal chapel." }
  - { name: Wat Si Muang, is: temple, area: Riverside, at: [17.9573, 102.6170], fame: 3, minutes: 30, tags: [religion, local-life], setting: mixed, price: 0, hours: "07:00-18:00", best: morning,
      why: "Monks tying blessings round wrists", about: "The city pillar stands where the main image would be." }
  - { name: Chao Anouvong Park, is: park, area: Riverside, at: [17.9605, 102.6070], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Sundown across the Mekong", about: "A bronze king holds out his hand towards the Thai bank." }
  - { name: Vientiane Night Market, is: market, area: Riverside, at: [17.9628, 102.6045], fame: 3, minutes: 60, tags: [shopping, food], setting: outdoor, price: 0, hours: "18:00-22:00", best: evening,
      why: "Red tents and grilled river fish", about: "Mostly clothes for local teenagers, with food stalls further west." }
  - { name: That Dam, is: landmark, area: Riverside, at: [17.9662, 102.6118], fame: 2, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A black stupa on a roundabout", about: "A seven-headed serpent is said to sleep beneath it." }
  - { name: Talat Sao, aka: [Morning Market], is: market, area: Riverside, at: [17.9652, 102.6147], fame: 2, minutes: 40, tags: [shopping], setting: indoor, price: 0, hours: "09:00-16:00", best: morning,
      why: "Silk skirt lengths and goldsmiths", about: "The old market has been folded into a plain mall." }
eateries:
  - { name: Khop Chai Deu, area: Riverside, at: [17.9643, 102.6077], cuisine: [lao], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "10:00-22:30", why: "Lao sampler trays in a French villa" }
  - { name: Kualao, area: Riverside, at: [17.9655, 102.6108], cuisine: [lao], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,17:30-21:30", why: "Set dinners with classical dancers" }
  - { name: Le Banneton, area: Riverside, at: [17.9645, 102.6052], cuisine: [bakery, french], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-13:00", why: "Proper croissants on Nokeokoummane Road" }
  - { name: Lao Kitchen, area: Riverside, at: [17.9672, 102.6053], cuisine: [lao], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", why: "Laap with duck, fish or tofu" }
