import mapValues from 'lodash/mapValues';
import { splitWords, toKeyword } from './text';

// All words are in `toKeyword` form, in English, German, French and Spanish.
const LINKS = 'of the der des de du del la le d';
const IDS = 'id no nr n num number nummer numero code codigo ref reference';
const LABELS = 'name nom nombre label bezeichnung';
const MONEY =
  'eur euro usd gbp chf cad aud mxn cents in en ttc incl inkl vat mwst';
const ZONES = 'local utc gmt iso';
const COUNTS =
  'count number no num nb anzahl nombre numero total insgesamt gesamt';
const AVERAGES = `avg average mean mittlere durchschnittliche durchschn moyen moyenne media medio
  promedio time s sec secs seconds sek sekunden secondes seg segundos min mins minutes minuten
  minutos in en`;

const DATE = {
  names: `periodstart timestamp datetime dateandtime zeitstempel zeitpunkt datumuhrzeit horodatage
    dateheure dateetheure fechahora fechayhora createdat start from beginn von debut inicio date
    datum fecha opened time zeit day tag jour dia period interval`,
  affixes: `${ZONES} date time order sale transaction invoice receipt record beleg vente venta`,
};

/**
 * Per field, `names` lists headers in order of preference. `affixes` lists the words that may
 * surround a name without changing its meaning.
 */
const VOCABULARY = {
  periodStart: DATE,
  time: DATE,
  timeOfDay: {
    names: `time timeofday uhrzeit zeit heure hora start from beginn von debut inicio hour hourofday
      hourday hr stunde timeslot interval period zeitraum creneau tranchehoraire franjahoraria`,
    affixes: `${ZONES} start order sale transaction invoice receipt debut inicio vente venta`,
  },
  visitorsIn: {
    names: `visitorsin in ins entries enters entered entering entrances incoming inbound eintritte ein
      rein eingange entrees entradas visitors visitor visits footfall traffic besucher besucherzahl
      besuche frequenz kundenfrequenz visiteurs visites frequentation visitantes visitas afluencia
      trafico people persons personen personnes personas pedestrians pedestrian fussganger passanten
      pietons passages peatones shoppers customers kunden clients clientes count counts hourlycounts
      anzahl comptage conteo total gesamt summe value wert valeur valor`,
    affixes: `${COUNTS} people traffic visitors besucher personen`,
  },
  avgDwellSec: {
    names: `dwell verweildauer verweilzeit aufenthaltsdauer tempsdepresence tempsdevisite
      dureedevisite permanencia tiempodepermanencia estancia visitduration duration dauer duree
      duracion`,
    affixes: AVERAGES,
  },
  sensor: {
    names: `sensor door entrance gate counter camera device tur tuer eingang zahler zahlstelle
      capteur porte compteur entree puerta acceso contador entrada`,
    affixes: `${IDS} ${LABELS}`,
  },
  receiptNo: {
    names: `receipt transaction trans txn invoice ticket bon kassenbon beleg transaktion transaktions
      rechnung rechnungs quittung quittungs recu ticketdecaisse facture recibo tique factura
      transaccion order bill check saleid saleno salenumber salesid bestellung bestell commande
      pedido folio id`,
    affixes: IDS,
  },
  total: {
    names: `netsales nettoumsatz ventesnettes ventasnetas total grandtotal receipttotal ordertotal
      saletotal transactiontotal invoicetotal totalamount totalsales totalprice totalvalue
      gesamtbetrag gesamtsumme bonsumme gesamt summe endbetrag montanttotal importetotal sales
      revenue umsatz ventes chiffredaffaires ca ventas totalcollected totalpaid grosssales
      bruttoumsatz ventesbrutes ventasbrutas gross brutto subtotal totalht nettotal net netto`,
    affixes: `${MONEY} brutto`,
  },
  itemCount: {
    names: `itemcount items itemssold units artikelanzahl anzahlartikel positionen articles articulos`,
    affixes: COUNTS,
  },
  register: {
    names: `register cashregister till terminal pos checkout lane kasse kassen caisse caja tpv device
      gerat gerate appareil dispositivo`,
    affixes: `${IDS} ${LABELS}`,
  },
  sku: {
    names: `sku lineitemsku variantsku stockcode itemcode productcode productid itemid itemno
      artikelnummer artikelnr artnr codearticle codeproduit ugs referencia codigoarticulo plu ean upc
      gtin barcode`,
    affixes: `${IDS} product custom`,
  },
  name: {
    names: `lineitem menuitem item product producttitle article artikel produkt produit articulo
      producto description productdetail bezeichnung beschreibung designation libelle descripcion
      concepto name details`,
    affixes: `${LABELS} description`,
  },
  qty: {
    names: `qty quantity menge anzahl stuck stuckzahl quantite qte cantidad cant unidades uds pcs pieces`,
    affixes:
      'lineitem item net sold verkaufte vendue vendida ordered transaction',
  },
  amount: {
    names: `linetotal lineamount itemtotal netprice extendedprice gesamtpreis positionsbetrag
      prixtotal preciototal amount betrag montant importe monto bruttobetrag grossamount netamount
      nettobetrag`,
    affixes: `${MONEY} brutto sale sales transaction`,
  },
  unitPrice: {
    names: `unitprice priceperunit priceeach lineitemprice einzelpreis stuckpreis prixunitaire pu
      preciounitario pvp itemprice productprice price preis prix precio`,
    affixes: `${MONEY} gross brutto brut bruto`,
  },
  area: {
    names: `area zone bereich zona aisle gang allee pasillo department dept abteilung rayon
      departamento section seccion category productline kategorie warengruppe categorie famille
      categoria familia`,
    affixes: `${IDS} ${LABELS} product sales`,
  },
  store: {
    names: `store branch shop outlet filiale filial geschaft laden markt magasin boutique
      pointdevente tienda sucursal puntodeventa location standort emplacement ubicacion site`,
    affixes: `${IDS} ${LABELS} pos sales location`,
  },
  filter: {
    names: `status statut etat estado linetype void voided cancelled canceled storno storniert annule
      anulado type typ tipo direction richtung sens sentido`,
    affixes:
      'is financial payment order transaction transaktions receipt event',
  },
};

const splitList = list => list.trim().split(/\s+/);

const MATCHERS = mapValues(VOCABULARY, ({ names, affixes }) => {
  const affix = `(?:${splitList(`${LINKS} ${affixes}`).join('|')})`;
  const nameList = splitList(names);
  return {
    nameList,
    pattern: new RegExp(`^${affix}{0,4}?(${nameList.join('|')})${affix}{0,4}$`),
  };
});

/** @returns {string | undefined} The name of `field` that `header` contains. */
export function matchHeader(header, field) {
  const withoutBrackets = header.replace(/[([][^()[\]]*[)\]]/g, '');
  return [header, withoutBrackets]
    .map(text => MATCHERS[field]?.pattern.exec(toKeyword(text))?.[1])
    .find(Boolean);
}

/** @returns {number} 0 for the preferred name of `field`, Infinity for a header that is none. */
export function rankHeader(header, field) {
  const name = matchHeader(header, field);
  return name ? MATCHERS[field].nameList.indexOf(name) : Infinity;
}

export function isKnownHeader(text) {
  const keyword = toKeyword(text);
  return Object.values(MATCHERS).some(({ pattern }) => pattern.test(keyword));
}

/** Returns a predicate that tells whether a text contains a word of the space-separated `list`. */
export function createWordMatcher(list) {
  const wordSet = new Set(splitList(list));
  return text => splitWords(text).some(word => wordSet.has(word));
}
