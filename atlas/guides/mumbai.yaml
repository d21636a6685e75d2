name: Mumbai
aka: [Bombay]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [18.9250, 72.8315]
categories: [city]
tagline: Gothic stations and a sea wall at dusk
expect: "India's money and film capital is squeezed onto a peninsula, with most of what visitors come for at its southern tip. The old districts are good for walking, but any journey north is slow, and great wealth sits beside great poverty. Monsoon rain floods streets and stops the boats from June to September."
highlights: [The ferry to the Elephanta Caves, Dusk on Marine Drive, Bread and tea in an Irani café]
bestMonths: [1, 2, 11, 12]
nights: [2, 4]
climate:
  highC: [30, 31, 32, 33, 34, 32, 30, 30, 31, 33, 34, 32]
  lowC: [19, 20, 23, 25, 27, 27, 25, 25, 25, 25, 23, 21]
  rainDays: [0, 0, 0, 0, 1, 14, 22, 21, 14, 3, 1, 0]
transport: { mode: taxi, kmh: 16, accessMinutes: 7, advice: "Use metered black-and-yellow taxis or a ride app; auto-rickshaws are barred from the south. Local trains are quick but dangerously full at rush hour." }
areas:
  - { name: Colaba and Fort, at: [18.9280, 72.8320], stay: true, about: "The colonial centre, with the museums and old cafés." }
  - { name: Malabar Hill, at: [18.9540, 72.8050], about: "A wealthy headland above Chowpatty beach." }
  - { name: Mahalaxmi, at: [18.9810, 72.8220], about: "Former mill land between the racecourse and Byculla." }
hubs:
  - { name: Mumbai Airport, aka: [Chhatrapati Shivaji Maharaj International Airport], is: airport, code: BOM, at: [19.0974, 72.8745], by: taxi, minutes: 70, how: "Take a prepaid taxi, or metro line 3 to Churchgate." }
  - { name: CSMT station, is: station, at: [18.9402, 72.8356], by: taxi, minutes: 15, how: "Colaba is two kilometres south by metered taxi." }
dishes:
  - { name: vada pav, for: snack, diets: [vegetarian], about: "A fried potato ball in a roll with garlic chutney." }
  - { name: pav bhaji, for: meal, diets: [vegetarian], about: "Vegetables mashed on a griddle with a slab of butter." }
  - { name: bombil fry, for: meal, about: "The soft fish called Bombay duck, crisped in semolina." }
sights:
  - { name: Gateway of India, is: landmark, area: Colaba and Fort, at: [18.9220, 72.8347], fame: 5, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "07:00-22:00", best: morning,
      why: "The arch the last British troops left by", about: "A basalt gate of 1924 faces the harbour beside the Taj Mahal Palace hotel." }
  - { name: Marine Drive, aka: [Queen's Necklace], is: viewpoint, area: Colaba and Fort, at: [18.9410, 72.8235], fame: 5, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Half the city sits on this sea wall", about: "Art deco flats line three kilometres of curving bay." }
  - { name: Chhatrapati Shivaji Terminus, aka: [Victoria Terminus, CSMT], is: landmark, area: Colaba and Fort, at: [18.9398, 72.8354], fame: 5, minutes: 30, tags: [architecture], setting: mixed, price: 0, hours: "24/7",
      why: "Gargoyles over the commuter rush", about: "The Gothic railway headquarters of 1888 is carved with monkeys and peacocks." }
  - { name: Elephanta Caves boat trip, is: boat, area: Colaba and Fort, at: [18.9222, 72.8352], fame: 4, minutes: 300, tags: [history, art, religion], setting: mixed, price: 2, hours: "Oct-May Tu-Su 09:00-17:30", effort: moderate, best: morning,
      why: "A three-faced Shiva cut from a hill", about: "Ferries from the Gateway take an hour to an island of sixth-century cave temples.", tip: "There are 120 steps up, and the monkeys snatch food." }
  - { name: CSMVS museum, aka: [Chhatrapati Shivaji Maharaj Vastu Sangrahalaya, Prince of Wales Museum], is: museum, area: Colaba and Fort, at: [18.9269, 72.8326], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 1, hours: "10:15-18:00", kids: great,
      why: "Miniatures and sculpture under a dome", about: "The city's main museum has a separate children's pavilion in its garden." }
  - { name: Jehangir Art Gallery, is: gallery, area: Colaba and Fort, at: [18.9275, 72.8317], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "11:00-19:00",
      why: "New Indian painting every week", about: "Artists hire these halls in Kala Ghoda and often sit by their work." }
  - { name: Colaba Causeway, is: market, area: Colaba and Fort, at: [18.9215, 72.8310], fame: 3, minutes: 60, tags: [shopping], setting: outdoor, price: 0, hours: "11:00-21:30",
      why: "Haggle for bangles and brass", about: "Stalls crowd the arcades south of the Regal cinema." }
  - { name: Crawford Market, aka: [Mahatma Jyotiba Phule Mandai], is: market, area: Colaba and Fort, at: [18.9474, 72.8347], fame: 3, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 10:00-20:00", best: morning,
      why: "Mangoes and spices by the crate", about: "Kipling's father designed the friezes over the door." }
  - { name: Mani Bhavan, is: museum, area: Malabar Hill, at: [18.9598, 72.8115], fame: 4, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "09:30-17:30",
      why: "Gandhi's room and spinning wheels", about: "This house was his Bombay base from 1917 to 1934." }
  - { name: Girgaon Chowpatty, aka: [Chowpatty Beach], is: beach, area: Malabar Hill, at: [18.9543, 72.8130], fame: 3, minutes: 50, tags: [food, local-life], setting: outdoor, price: 0, hours: "06:00-23:00", best: evening, daylight: false, kids: great,
      why: "Bhel puri and kulfi on the sand", about: "Families come after dark to eat; the water is too dirty for bathing." }
  - { name: Hanging Gardens, is: garden, area: Malabar Hill, at: [18.9567, 72.8050], fame: 2, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great,
      why: "Hedge animals on top of a reservoir", about: "Kamala Nehru Park across the road has a giant boot and the view of the bay." }
  - { name: Haji Ali Dargah, is: mosque, area: Mahalaxmi, at: [18.9827, 72.8089], fame: 4, minutes: 70, tags: [religion], setting: outdoor, price: 0, hours: "06:00-21:00",
      why: "A saint's tomb out in the sea", about: "Pilgrims of all faiths walk a long causeway to the white shrine.", tip: "The causeway shuts at high tide. Cover your head." }
  - { name: Dhobi Ghat, is: viewpoint, area: Mahalaxmi, at: [18.9826, 72.8250], fame: 3, minutes: 20, tags: [local-life], setting: outdoor, price: 0, hours: "07:00-18:00", best: morning,
      why: "The city's washing, done in the open", about: "A deck by Mahalaxmi station overlooks hundreds of concrete troughs." }
  - { name: Bhau Daji Lad Museum, is: museum, area: Mahalaxmi, at: [18.9790, 72.8348], fame: 3, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "Th-Tu 10:00-17:30",
      why: "Old Bombay in a green and gilt hall", about: "Maps and clay figures show how seven islands became one city." }
eateries:
  - { name: Trishna, area: Colaba and Fort, at: [18.9286, 72.8322], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-15:30,18:30-23:30", book: advised,
      why: "Crab in butter, pepper and garlic" }
  - { name: Britannia & Co, area: Colaba and Fort, at: [18.9347, 72.8403], cuisine: [parsi], price: 2, serves: [lunch], hours: "Mo-Sa 12:00-16:00",
      why: "Berry pulao in Ballard Estate" }
  - { name: Leopold Cafe, area: Colaba and Fort, at: [18.9227, 72.8317], cuisine: [cafe, indian], price: 2, serves: [breakfast, lunch, dinner, drinks], hours: "08:00-23:30",
      why: "Beer and keema under ceiling fans" }
  - { name: Shree Thaker Bhojanalay, area: Colaba and Fort, at: [18.9508, 72.8283], cuisine: [gujarati], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-15:00,19:00-22:00; Su,Mo 11:30-15:00",
      why: "A thali refilled until you give in" }
  - { name: Swati Snacks, area: Malabar Hill, at: [18.9660, 72.8130], cuisine: [gujarati], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", kids: great,
      why: "Rice pancakes steamed in banana leaf" }
