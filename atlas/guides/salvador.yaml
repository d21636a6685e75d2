name: Salvador
aka: [Salvador da Bahia, Bahia]
depth: short
country: BR
region: latin-america
timeZone: America/Bahia
at: [-12.9725, -38.5090]
categories: [city, beach]
tagline: Drums and palm oil above the bay
expect: >-
  Brazil's first capital stands on a cliff over All Saints' Bay, and West Africa runs through its food, faith and music.
  The old town is steep and cobbled. Street robbery is common, so carry little, stay on busy streets and take cars between districts.
highlights: [Drummers in the Pelourinho, Ribbons on the Bonfim railings, Applause for the sunset at Barra]
bestMonths: [1, 2, 3, 9, 10, 11, 12]
nights: [3, 4]
climate:
  highC: [31, 31, 31, 30, 28, 27, 27, 27, 28, 29, 30, 30]
  lowC: [24, 24, 24, 24, 23, 22, 21, 21, 22, 23, 23, 24]
  rainDays: [9, 11, 13, 16, 18, 20, 19, 16, 12, 9, 9, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 22, accessMinutes: 8, advice: "App cars are cheap and safer than buses. Between the upper and lower towns use the lift, never the connecting lanes." }
areas:
  - { name: Pelourinho, at: [-12.9725, -38.5095], stay: true, about: "The colonial upper town and the port below it." }
  - { name: Barra, at: [-13.0060, -38.5310], stay: true, about: "Forts and beaches at the mouth of the bay." }
  - { name: Rio Vermelho, at: [-13.0120, -38.4900], stay: true, about: "A fishing quarter that stays up late." }
  - { name: Bonfim, at: [-12.9240, -38.5080], about: "A low peninsula to the north." }
hubs:
  - { name: Salvador Airport, is: airport, code: SSA, at: [-12.9140, -38.3350], by: taxi, minutes: 45, how: "Take an app car, or the shuttle bus to metro line 2." }
dishes:
  - { name: acarajé, for: snack, about: "A bean fritter fried in palm oil and stuffed with dried shrimp." }
  - { name: moqueca, for: meal, about: "Fish bubbling in coconut milk and dendê in a clay pot." }
  - { name: cocada, for: snack, diets: [vegetarian], about: "A slab of grated coconut and sugar." }
sights:
  - { name: Largo do Pelourinho, is: quarter, area: Pelourinho, at: [-12.9714, -38.5083], fame: 5, minutes: 100, tags: [history, architecture, music], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Pastel slopes and drum rehearsals", about: "The district is named after the whipping post that stood here.", tip: "The gilded São Francisco church nearby has been shut since its ceiling fell in 2025." }
  - { name: Bonfim Church, aka: [Igreja de Nosso Senhor do Bonfim], is: church, area: Bonfim, at: [-12.9237, -38.5081], fame: 5, minutes: 45, tags: [religion, local-life], setting: indoor, price: 0, hours: "08:00-17:30", everyDay: true,
      why: "Three knots in a ribbon, three wishes", about: "Catholics and Candomblé followers both come, leaving wax limbs in thanks." }
  - { name: Barra Lighthouse, aka: [Farol da Barra], is: viewpoint, area: Barra, at: [-13.0103, -38.5328], fame: 5, minutes: 55, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Crowds clap as the sun goes down", about: "Sit on the grass behind the fort, which houses a nautical museum by day." }
  - { name: Lacerda Elevator, aka: [Elevador Lacerda], is: ride, area: Pelourinho, at: [-12.9741, -38.5133], fame: 4, minutes: 25, tags: [views, architecture], setting: mixed, price: 1, hours: "07:00-21:00", everyDay: true,
      why: "Down the cliff in half a minute", about: "The cabins have no windows, so look from the terrace first." }
  - { name: Cathedral Basilica, aka: [Cathedral Basilica of Salvador], is: church, area: Pelourinho, at: [-12.9729, -38.5103], fame: 4, minutes: 40, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 09:00-17:00",
      why: "Gilt altars and tortoiseshell inlay", about: "The Jesuits built it of limestone shipped from Lisbon." }
  - { name: Mercado Modelo, is: market, area: Pelourinho, at: [-12.9730, -38.5139], fame: 4, minutes: 45, tags: [shopping], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00; Su 09:00-14:00", best: morning,
      why: "Berimbaus in the old customs house", about: "Lace and carvings fill two floors, with art in the damp vaults beneath." }
  - { name: Porto da Barra Beach, is: beach, area: Barra, at: [-13.0037, -38.5327], fame: 4, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Warm, still water between two forts", about: "Parasols cover every metre at weekends." }
  - { name: Rosário dos Pretos Church, is: church, area: Pelourinho, at: [-12.9708, -38.5080], fame: 3, minutes: 25, tags: [religion, history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-12:00,13:00-17:00; Sa 09:00-12:00",
      why: "Built at night by a Black brotherhood", about: "Tuesday evening Mass in the blue church is sung to drums." }
  - { name: Casa do Carnaval, is: museum, area: Pelourinho, at: [-12.9728, -38.5110], fame: 3, minutes: 60, tags: [music], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Dress up and learn the steps", about: "Models and films trace how a Ford with loudspeakers became the trio elétrico." }
  - { name: Solar do Unhão, aka: [Museum of Modern Art of Bahia], is: gallery, area: Pelourinho, at: [-12.9826, -38.5207], fame: 3, minutes: 60, tags: [art, views], setting: mixed, price: 0, hours: "Tu-Su 13:00-18:00", best: afternoon,
      why: "Modern art on a sugar wharf", about: "Lina Bo Bardi's timber stair is jointed like an ox cart; arrive by car." }
  - { name: Casa do Rio Vermelho, is: museum, area: Rio Vermelho, at: [-13.0100, -38.4850], fame: 3, minutes: 70, tags: [history, nature], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Jorge Amado's house and garden", about: "His ashes and Zélia Gattai's lie under the trees they planted." }
  - { name: Largo de Santana, is: nightlife, area: Rio Vermelho, at: [-13.0115, -38.4918], fame: 3, minutes: 90, tags: [nightlife, food], setting: outdoor, price: 0, hours: "17:00-24:00", best: evening,
      why: "Plastic tables and Dinha's acarajé", about: "The evening starts in this square near the sea goddess's shrine." }
eateries:
  - { name: Restaurante Senac Pelourinho, area: Pelourinho, at: [-12.9712, -38.5085], cuisine: [bahian], price: 2, serves: [lunch], hours: "Mo-Sa 11:30-15:00", why: "A cookery school's Bahian buffet" }
  - { name: Casa de Tereza, area: Rio Vermelho, at: [-13.0135, -38.4875], cuisine: [bahian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Moqueca among local artists' work" }
  - { name: Cuco Bistrô, area: Pelourinho, at: [-12.9738, -38.5095], cuisine: [brazilian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 11:30-21:00", why: "Seafood facing São Francisco's cross" }
  - { name: Sorveteria da Ribeira, area: Bonfim, at: [-12.9108, -38.4960], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-21:00", kids: great, why: "Tapioca and cajá ices since 1931" }
