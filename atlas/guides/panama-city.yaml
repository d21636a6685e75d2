name: Panama City
aka: [Ciudad de Panamá, Panamá]
depth: short
country: PA
region: latin-america
timeZone: America/Panama
at: [8.9526, -79.5350]
categories: [city]
tagline: Ships, towers and sloths in town
expect: >-
  A wall of skyscrapers faces a small colonial peninsula across the bay, with the canal and real rainforest just behind.
  It is always humid, and storms break most afternoons from May to November. The bay is not for swimming, and El Chorrillo, beside the old town, is not for walking.
highlights: [A ship rising in Miraflores Locks, Rooftops of Casco Viejo, Ceviche at the fish market]
bestMonths: [1, 2, 3, 4, 12]
nights: [2, 4]
climate:
  highC: [32, 33, 33, 33, 32, 31, 31, 31, 31, 30, 30, 31]
  lowC: [23, 23, 24, 24, 25, 24, 24, 24, 24, 24, 24, 23]
  rainDays: [3, 1, 2, 6, 15, 16, 15, 16, 17, 19, 17, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 23, accessMinutes: 8, advice: "Uber saves haggling with the unmetered yellow cabs. The metro takes bank cards and stops at 5 de Mayo, twenty minutes' walk from the old town." }
areas:
  - { name: Casco Viejo, at: [8.9526, -79.5350], stay: true, about: "Balconied streets laid out in 1673." }
  - { name: Amador, at: [8.9250, -79.5400], about: "Islands joined by rock dug from the canal." }
  - { name: Miraflores, at: [8.9970, -79.5900], about: "The first locks on the Pacific side." }
  - { name: Bella Vista, at: [8.9830, -79.5300], stay: true, about: "Banks and hotels between the bay and the forest." }
  - { name: Panamá Viejo, at: [9.0060, -79.4870], about: "The site of the first city." }
hubs:
  - { name: Tocumen Airport, is: airport, code: PTY, at: [9.0670, -79.3870], by: taxi, minutes: 35, how: "Ask for the Corredor Sur toll road." }
  - { name: Albrook bus terminal, is: coach, at: [8.9745, -79.5515], by: taxi, minutes: 15, how: "It adjoins the end of metro line 1." }
dishes:
  - { name: corvina ceviche, for: snack, about: "White fish in lime and onion, sold in a cup with crackers." }
  - { name: sancocho, for: meal, about: "Chicken and yam soup flavoured with culantro." }
  - { name: Geisha coffee, for: drink, about: "A floral, very costly bean from the Boquete highlands." }
sights:
  - { name: Miraflores Locks, aka: [Panama Canal], is: landmark, area: Miraflores, at: [8.9972, -79.5905], fame: 5, minutes: 140, tags: [science, history], setting: mixed, price: 2, hours: "08:00-17:00", kids: great, everyDay: true,
      why: "Freighters lifted at arm's length", about: "Small locomotives keep each hull off the walls while you watch from the stands.", tip: "Check the day's transit times, as there is often a long gap around midday." }
  - { name: Casco Viejo streets, aka: [Casco Antiguo], is: quarter, area: Casco Viejo, at: [8.9525, -79.5347], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Restored mansions next to shells", about: "Start at the cathedral, whose towers are set with mother-of-pearl." }
  - { name: Panama Canal Museum, is: museum, area: Casco Viejo, at: [8.9520, -79.5347], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 09:00-18:00",
      why: "Who dug it and who owned it", about: "The failed French company's headquarters tells the story up to the handover in 1999." }
  - { name: Panamá Viejo ruins, is: ruins, area: Panamá Viejo, at: [9.0063, -79.4855], fame: 4, minutes: 100, tags: [history, views], setting: mixed, price: 2, hours: "Tu-Su 08:30-16:30", effort: moderate,
      why: "What Henry Morgan left standing", about: "Stairs inside the bell tower give a view over broken convents to the high-rises." }
  - { name: Biomuseo, is: museum, area: Amador, at: [8.9322, -79.5448], fame: 4, minutes: 90, tags: [science, architecture, nature], setting: indoor, price: 2, hours: "We-Su 10:00-15:00", kids: great,
      why: "Gehry's heap of coloured roofs", about: "Eight galleries explain how the isthmus rose and joined two continents' animals." }
  - { name: Metropolitan Natural Park, is: hike, area: Bella Vista, at: [8.9860, -79.5465], fame: 4, minutes: 120, tags: [nature, animals, views], setting: outdoor, price: 1, hours: "07:00-16:00", best: morning, effort: moderate, kids: great,
      why: "Tamarins and toucans near downtown", about: "Ask the rangers where the sloths are before taking the loop to the lookout." }
  - { name: Paseo de las Bóvedas, is: viewpoint, area: Casco Viejo, at: [8.9500, -79.5315], fame: 4, minutes: 35, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Ships queuing beyond the sea wall", about: "Guna women sell stitched molas under an arbour of bougainvillea." }
  - { name: Church of San José, is: church, area: Casco Viejo, at: [8.9514, -79.5360], fame: 3, minutes: 20, tags: [religion, art], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "The golden altar and its tall tale", about: "A priest is said to have blackened it to fool the pirates." }
  - { name: Fish Market, aka: [Mercado de Mariscos], is: market, area: Casco Viejo, at: [8.9590, -79.5368], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "06:00-16:00", best: morning,
      why: "Pelicans waiting on the morning catch", about: "Ceviche stands surround the hall, which shuts one Monday a month for cleaning." }
  - { name: Amador Causeway, is: park, area: Amador, at: [8.9200, -79.5360], fame: 3, minutes: 70, tags: [views, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Pedal with the sea on both sides", about: "The skyline is to one hand and the canal approach to the other." }
  - { name: Mola Museum, aka: [Museo de la Mola], is: gallery, area: Casco Viejo, at: [8.9540, -79.5355], fame: 3, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:00",
      why: "Guna needlework, layer by layer", about: "Some 200 blouse panels show mazes, animals and myths." }
  - { name: Tántalo rooftop, is: nightlife, area: Casco Viejo, at: [8.9536, -79.5357], fame: 2, minutes: 75, tags: [nightlife, views], setting: outdoor, price: 2, hours: "18:00-24:00", best: evening, kids: no,
      why: "Rum facing the lit towers", about: "It was among the first of the old town's many roof bars." }
eateries:
  - { name: Café Coca Cola, area: Casco Viejo, at: [8.9540, -79.5388], cuisine: [panamanian], price: 1, serves: [breakfast, lunch], hours: "07:30-19:00", why: "Plain plates at the oldest café" }
  - { name: El Trapiche, area: Bella Vista, at: [8.9885, -79.5300], cuisine: [panamanian], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-21:30", why: "Sancocho on Vía Argentina" }
  - { name: Fonda Lo Que Hay, area: Casco Viejo, at: [8.9525, -79.5380], cuisine: [panamanian], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-15:30,18:00-22:00", book: advised, why: "Canteen dishes reworked by a chef" }
  - { name: Diablicos, area: Casco Viejo, at: [8.9520, -79.5333], cuisine: [panamanian], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", why: "Fried fish beneath devil masks" }
